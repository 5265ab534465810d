use dinkline_server::domain::users;
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

const PLAYER_EMAIL: &str = "maya@example.com";
const STAFF_EMAIL: &str = "owen@example.com";
const COACH_EMAIL: &str = "rosa@example.com";

#[rustfmt::skip]
const MEMBER_NAMES: [&str; 40] = [
    "Alex Whitfield", "Dana Cho", "Sam Kowalski", "Jun Takeda", "Priya Nair", "Leo Barros",
    "Ana Ruiz", "Dev Malhotra", "Jo Lindqvist", "Kim Tran", "Ben Adler", "Cal Dempsey",
    "Eva Novak", "Noor Haddad", "Ian Mercer", "Liv Sorensen", "Max Ferraro", "Ola Adeyemi",
    "Raj Iyer", "Sue Pelletier", "Tom Vasquez", "Uma Reddy", "Zoë Marchand", "Gil Navarro",
    "Hana Sato", "Wes Calloway", "Bea Fontaine", "Nate Okoro", "Cleo Pappas", "Theo Brandt",
    "Mina Park", "Ray Delgado", "Fern Abbott", "Hugo Lemaire", "Tess Quinlan", "Omar Farouk",
    "Gwen Hollis", "Kai Mahoe", "Nina Petrova", "Walt Jennings",
];

pub struct DemoUsers {
    pub player_id: Uuid,
    pub staff_id: Uuid,
    pub coach_id: Uuid,
    /// Each signs in with their first name, such as alex@example.com.
    pub member_ids: Vec<Uuid>,
}

pub fn print_test_logins() {
    println!("Test logins (each sign-in code is printed here when you request it):");
    for (role, email) in [("Player", PLAYER_EMAIL), ("Staff", STAFF_EMAIL), ("Coach", COACH_EMAIL)]
    {
        println!("  {role:<7} {email}");
    }
}

pub async fn create_users(
    connection: &mut PgConnection,
    now: Timestamp,
) -> anyhow::Result<DemoUsers> {
    let mut member_ids = Vec::new();
    for (name, skill) in
        MEMBER_NAMES.into_iter().zip([3.5, 3.0, 4.0, 3.0, 3.5, 2.5, 4.5].into_iter().cycle())
    {
        let first_name: String = name.chars().take_while(char::is_ascii_alphabetic).collect();
        let email = format!("{}@example.com", first_name.to_lowercase());
        member_ids.push(create_user(connection, &email, name, skill, now).await?);
    }
    Ok(DemoUsers {
        player_id: create_user(connection, PLAYER_EMAIL, "Maya Okafor", 4.0, now).await?,
        staff_id: create_user(connection, STAFF_EMAIL, "Owen Hart", 3.5, now).await?,
        coach_id: create_user(connection, COACH_EMAIL, "Rosa Castillo", 5.0, now).await?,
        member_ids,
    })
}

async fn create_user(
    connection: &mut PgConnection,
    email: &str,
    name: &str,
    skill: f64,
    now: Timestamp,
) -> anyhow::Result<Uuid> {
    let user_id = users::find_or_create_user(connection, email, now).await?;
    users::update_profile(connection, user_id, Some(name), Some(skill)).await?;
    Ok(user_id)
}
