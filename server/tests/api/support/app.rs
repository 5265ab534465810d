use std::net::Ipv4Addr;
use std::sync::Arc;

use dinkline_dev::fakes::Fakes;
use dinkline_server::clock::Clock;
use dinkline_server::config::Settings;
use dinkline_server::domain::payments::PayAtClubGateway;
use dinkline_server::domain::{auth, users};
use dinkline_server::state::{AppState, Services};
use dinkline_server::{api, database, jobs, server};
use jiff::{SignedDuration, Timestamp};
use tempfile::TempDir;
use uuid::Uuid;

use super::{TestClient, TestDatabase};

/// A Tuesday, 07:00 in the default test club's America/Chicago.
const START_TIME: &str = "2027-06-01T12:00:00Z";
const POOL_SIZE: u32 = 12;

#[track_caller]
pub fn parse_time(text: &str) -> Timestamp {
    text.parse().unwrap()
}

/// One server instance on loopback, with fakes, a frozen clock and no job scheduler.
pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    pub anonymous: TestClient,
    pub database: Arc<TestDatabase>,
    upload_directory: Arc<TempDir>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    pub async fn start_with_pay_at_club() -> Self {
        Self::start_with(|services, _| services.payment_gateway = Arc::new(PayAtClubGateway)).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Services, &mut Settings)) -> Self {
        let database = TestDatabase::create().await;
        database::run_migrations(&database.get_options()).await.unwrap();
        let fakes = Fakes::default();
        fakes.clock.set_frozen_time(Some(parse_time(START_TIME)));
        Self::start_instance(
            Arc::new(database),
            Arc::new(TempDir::new().unwrap()),
            fakes,
            configure,
        )
        .await
    }

    /// Starts another instance that shares this one's database, uploads and fakes.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_instance(
            self.database.clone(),
            self.upload_directory.clone(),
            self.fakes.clone(),
            |_, _| {},
        )
        .await
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        upload_directory: Arc<TempDir>,
        fakes: Fakes,
        configure: impl FnOnce(&mut Services, &mut Settings),
    ) -> Self {
        let mut services = fakes.to_services();
        let mut settings = Settings {
            upload_directory: upload_directory.path().to_owned(),
            trusted_proxies: Vec::new(),
            sign_in_requests_per_ip: 0,
        };
        configure(&mut services, &mut settings);
        let state = AppState::new(
            database::create_pool(database.get_options(), POOL_SIZE),
            services,
            settings,
        );
        let listener = server::bind_listener(Ipv4Addr::LOCALHOST.into(), 0).await.unwrap();
        let anonymous =
            TestClient::create_anonymous(&format!("http://{}", listener.local_addr().unwrap()));
        tokio::spawn(server::serve_requests(
            listener,
            api::create_router(state.clone()),
            state.clone(),
        ));
        Self { state, fakes, anonymous, database, upload_directory }
    }

    pub fn get_time(&self) -> Timestamp {
        self.fakes.clock.now()
    }

    pub fn set_time(&self, time: &str) {
        self.fakes.clock.set_frozen_time(Some(parse_time(time)));
    }

    pub fn advance_time(&self, duration: SignedDuration) {
        self.fakes.clock.set_frozen_time(Some(self.get_time() + duration));
    }

    pub async fn run_jobs(&self) {
        jobs::run_all_jobs(&self.state).await.unwrap();
    }

    pub async fn count_table_rows(&self, table: &str) -> i64 {
        let sql = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(sql).fetch_one(&self.state.pool).await.unwrap()
    }

    /// Creates a signed-in user with skill 3.5, without the cost of hashing a sign-in code.
    pub async fn create_user(&self, display_name: &str) -> TestClient {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        let mut connection = self.state.pool.acquire().await.unwrap();
        let id =
            users::find_or_create_user(&mut connection, &email, self.get_time()).await.unwrap();
        users::update_profile(&mut connection, id, Some(display_name), Some(3.5)).await.unwrap();
        let token = auth::create_token(&mut connection, id, self.get_time()).await.unwrap();
        TestClient { id, email, token: Some(token), ..self.anonymous.clone() }
    }

    /// Creates "Player 1" to "Player `count`".
    pub async fn create_users(&self, count: usize) -> Vec<TestClient> {
        let mut clients = Vec::new();
        for number in 1..=count {
            clients.push(self.create_user(&format!("Player {number}")).await);
        }
        clients
    }

    /// Returns the same user as a client of this instance.
    pub fn connect_user(&self, user: &TestClient) -> TestClient {
        TestClient { base_url: self.anonymous.base_url.clone(), ..user.clone() }
    }
}
