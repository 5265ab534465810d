use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestApp;

fn create_club_body() -> Value {
    json!({
        "name": "  Lakeside   Courts ",
        "city": "Montréal",
        "address": "1 Rue du Lac",
        "lat": 45.5,
        "lng": -73.6,
        "timezone": " america/toronto",
        "currency": "cad",
        "slotPrice": 1250,
        "courtCount": 2,
        "openingHours": [{ "weekday": 1, "opens": "6:00", "closes": "24:00" }],
    })
}

#[tokio::test]
async fn create_club_normalises_typed_values() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;

    let club = user.post("/clubs", create_club_body()).await.assert_status(201);

    assert_eq!(club["name"], "Lakeside Courts");
    assert_eq!(club["timezone"], "America/Toronto");
    assert_eq!(club["currency"], "CAD");
    assert_eq!(
        club["openingHours"],
        json!([{ "weekday": 1, "opens": "06:00", "closes": "00:00" }])
    );
}

#[tokio::test]
async fn new_club_has_the_default_settings_and_its_creator_as_staff() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;

    let club = user.post("/clubs", create_club_body()).await.assert_status(201);

    assert_eq!(club["role"], "staff");
    assert_eq!([&club["courts"][0]["label"], &club["courts"][1]["label"]], ["Court 1", "Court 2"]);
    assert_eq!(
        [&club["cancelHours"], &club["bookingWindowDays"], &club["maxActiveBookings"]],
        [24, 14, 4]
    );
    assert_eq!(club["rewardRule"], json!({ "pointsPerUnit": 1, "redeemRate": 20 }));
    assert_eq!(
        club["features"],
        json!({ "booking": true, "openPlay": true, "coaching": true, "rewards": true, "queue": true })
    );
}

#[tokio::test]
async fn repeating_the_client_id_creates_one_club() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;
    let mut body = create_club_body();
    body["id"] = json!(Uuid::new_v4());

    let (first, second) =
        tokio::join!(user.post("/clubs", body.clone()), user.post("/clubs", body));

    assert_eq!(first.assert_status(201), second.assert_status(201));
    assert_eq!(user.list_field("/me/clubs", "name").await, ["Lakeside Courts"]);
}

#[tokio::test]
async fn reusing_the_id_of_another_club_is_forbidden() {
    let app = TestApp::start().await;
    let club = app.create_club().await;
    let user = app.create_user("Pat").await;
    let mut body = create_club_body();
    body["id"] = json!(club.id);

    user.post("/clubs", body).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn create_club_names_the_invalid_field_and_stores_nothing() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;
    let invalid_hours = json!([{ "weekday": 7, "opens": "06:00", "closes": "22:00" }]);
    let cases = [
        ("name", json!(" "), "name"),
        ("name", json!("x".repeat(81)), "name"),
        ("city", json!("Aus\0tin"), "city"),
        ("lat", json!(90.1), "lat"),
        ("lng", json!(-181), "lng"),
        ("timezone", json!("Mars/Olympus"), "timezone"),
        ("currency", json!("XAU"), "currency"),
        ("slotPrice", json!(-1), "slotPrice"),
        ("courtCount", json!(0), "courtCount"),
        ("courtCount", json!(65), "courtCount"),
        ("openingHours", invalid_hours, "openingHours[0].weekday"),
    ];

    for (key, value, expected_field) in cases {
        let mut body = create_club_body();
        body[key] = value;
        user.post("/clubs", body).await.assert_invalid_field(expected_field);
    }

    assert_eq!(user.list_field("/me/clubs", "name").await, [""; 0]);
}

#[tokio::test]
async fn timezone_list_has_current_offsets_and_no_synthetic_names() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;

    let page = user.get("/timezones").await.assert_status(200);

    let items = page["items"].as_array().unwrap();
    assert!(items.contains(&json!({ "name": "America/Chicago", "utcOffsetMinutes": -300 })));
    assert!(!items.iter().any(|item| item["name"] == "Factory" || item["name"] == "Etc/GMT+6"));
}

#[tokio::test]
async fn currency_list_has_exponents_and_no_metals() {
    let app = TestApp::start().await;
    let user = app.create_user("Owen").await;

    let page = user.get("/currencies").await.assert_status(200);

    let items = page["items"].as_array().unwrap();
    assert!(items.contains(&json!({ "code": "JPY", "name": "Japanese yen", "exponent": 0 })));
    assert!(!items.iter().any(|item| item["code"] == "XAU"));
}
