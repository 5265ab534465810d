use crate::support::TestApp;

async fn create_club_at(app: &TestApp, name: &str, lat: f64, lng: f64) {
    app.create_club_with(|club| (club.name, club.lat, club.lng) = (name.to_owned(), lat, lng))
        .await;
}

async fn start_with_cities(cities: &[&str]) -> TestApp {
    let app = TestApp::start().await;
    for city in cities {
        app.create_club_with(|club| club.city = (*city).to_owned()).await;
    }
    app
}

#[tokio::test]
async fn nearby_search_orders_by_distance() {
    let app = TestApp::start().await;
    create_club_at(&app, "Far", 31.0, -97.0).await;
    create_club_at(&app, "Here", 30.0, -97.0).await;
    create_club_at(&app, "Near", 30.01, -97.0).await;
    let player = app.create_user("Maya").await;

    let distances = player.list_field("/clubs?lat=30&lng=-97", "distanceMeters").await;

    assert_eq!(distances, [0, 1112, 111_195]);
}

#[tokio::test]
async fn nearby_search_crosses_the_antimeridian() {
    let app = TestApp::start().await;
    create_club_at(&app, "Same side", -17.0, 178.0).await;
    create_club_at(&app, "Across", -17.0, -179.9).await;
    let player = app.create_user("Maya").await;

    let names = player.list_field("/clubs?lat=-17&lng=179.9", "name").await;

    assert_eq!(names, ["Across", "Same side"]);
}

#[tokio::test]
async fn next_cursor_continues_the_search() {
    let app = TestApp::start().await;
    for (name, lat) in [("First", 30.1), ("Second", 30.2), ("Third", 30.3)] {
        create_club_at(&app, name, lat, -97.0).await;
    }
    let player = app.create_user("Maya").await;
    let path = "/clubs?lat=30&lng=-97&limit=2";
    let first_page = player.get(path).await.assert_status(200);

    let cursor = first_page["nextCursor"].as_str().unwrap();

    assert_eq!(player.list_field(&format!("{path}&cursor={cursor}"), "name").await, ["Third"]);
}

#[tokio::test]
async fn city_search_matches_a_prefix_ignoring_case_accents_and_spaces() {
    let app = start_with_cities(&["Montréal", "Monterey", "Austin"]).await;
    let player = app.create_user("Maya").await;

    assert_eq!(player.list_field("/clubs?city=%20MONTRE%20", "city").await, ["Montréal"]);
    assert_eq!(player.list_field("/clubs?city=mónt", "city").await, ["Monterey", "Montréal"]);
}

#[tokio::test]
async fn city_search_ignores_a_region_after_a_comma() {
    let app = start_with_cities(&["Austin"]).await;
    let player = app.create_user("Maya").await;

    assert_eq!(player.list_field("/clubs?city=Austin,%20TX", "city").await, ["Austin"]);
}

#[tokio::test]
async fn city_search_for_a_lone_comma_finds_nothing() {
    let app = start_with_cities(&["Austin"]).await;
    let player = app.create_user("Maya").await;

    assert_eq!(
        player.get("/clubs?city=,").await.assert_status(200)["items"],
        serde_json::json!([])
    );
}

#[tokio::test]
async fn city_search_treats_wildcards_as_text() {
    let app = start_with_cities(&["Austin"]).await;
    let player = app.create_user("Maya").await;

    assert_eq!(player.list_field("/clubs?city=%25", "city").await, [""; 0]);
}

#[tokio::test]
async fn search_names_the_invalid_parameter() {
    let app = TestApp::start().await;
    let player = app.create_user("Maya").await;

    for (query, expected_field) in [
        ("", "city"),
        ("city=%00", "city"),
        ("lat=30", "lng"),
        ("lat=NaN&lng=0", "lat"),
        ("lat=0&lng=inf", "lng"),
    ] {
        player.get(&format!("/clubs?{query}")).await.assert_invalid_field(expected_field);
    }
}
