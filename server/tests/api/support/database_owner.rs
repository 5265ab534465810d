use sqlx::{Connection, PgConnection};
use url::Url;

use super::TestDatabase;

/// Has no privilege but the ownership of test databases. Sessions switch to it instead of logging
/// in, so the tests work under every authentication method.
pub const OWNER_ROLE: &str = "dinkline_test_owner";

const TRANSFER_OWNERSHIP: &str = "DO $$ BEGIN
    BEGIN
        CREATE ROLE dinkline_test_owner NOSUPERUSER ROLE CURRENT_USER;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    EXECUTE format('ALTER DATABASE %I OWNER TO dinkline_test_owner', current_database());
END $$";

impl TestDatabase {
    pub async fn connect(&self) -> PgConnection {
        PgConnection::connect_with(&self.get_options()).await.unwrap()
    }

    /// Makes `OWNER_ROLE` the owner, and returns a URL whose sessions have only its privileges.
    pub async fn transfer_ownership(&self) -> String {
        sqlx::query(TRANSFER_OWNERSHIP).execute(&mut self.connect().await).await.unwrap();
        let mut url = Url::parse(&self.url).unwrap();
        url.query_pairs_mut().append_pair("options[role]", OWNER_ROLE);
        url.into()
    }

    pub async fn list_table_owners(&self) -> Vec<String> {
        let sql = "SELECT DISTINCT tableowner::text FROM pg_tables WHERE schemaname = 'public'";
        sqlx::query_scalar(sql).fetch_all(&mut self.connect().await).await.unwrap()
    }
}
