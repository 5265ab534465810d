use dinkline_dev::database::{DEFAULT_DATABASE_URL, create_database_if_missing};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use url::Url;
use uuid::Uuid;

/// An empty database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&server_url).unwrap();
        url.set_path(&format!("/dinkline_test_{}", Uuid::new_v4().simple()));
        create_database_if_missing(url.as_str()).await.unwrap();
        Self { url: url.into() }
    }

    pub fn get_options(&self) -> PgConnectOptions {
        self.url.parse().unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be re-entered from its own thread.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime =
                    tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
                runtime.block_on(Postgres::force_drop_database(&self.url)).unwrap();
            });
        });
    }
}
