use std::fs::File;
use std::net::SocketAddr;
use std::path::{Path, PathBuf};
use std::process::Stdio;
use std::time::Duration;

use anyhow::{Context, bail};
use serde_json::Value;
use tempfile::TempDir;
use tokio::process::{Child, Command};

const POLL_INTERVAL: Duration = Duration::from_millis(20);
const START_TIMEOUT: Duration = Duration::from_secs(60);

/// The release binary on a free loopback port. It runs in an empty directory, sees only the
/// environment variables given here, and is killed with this value.
pub struct ServerProcess {
    pub base_url: String,
    pub child: Child,
    directory: TempDir,
}

impl ServerProcess {
    pub async fn start(binary: &Path, variables: &[(&str, &str)]) -> anyhow::Result<Self> {
        let directory = TempDir::new()?;
        let child = Command::new(
            binary.canonicalize().with_context(|| format!("cannot find {}", binary.display()))?,
        )
        .current_dir(directory.path())
        .env_clear()
        .envs([("BIND_ADDRESS", "127.0.0.1"), ("PORT", "0"), ("MAIL_FROM", "hello@example.com")])
        .envs(variables.iter().copied())
        .stdin(Stdio::null())
        .stdout(File::create(directory.path().join("server.log"))?)
        .kill_on_drop(true)
        .spawn()?;
        let mut process = Self { base_url: String::new(), child, directory };
        let address = tokio::time::timeout(START_TIMEOUT, process.wait_for_address()).await??;
        process.base_url = format!("http://{address}");
        Ok(process)
    }

    pub fn get_log_path(&self) -> PathBuf {
        self.directory.path().join("server.log")
    }

    async fn wait_for_address(&mut self) -> anyhow::Result<SocketAddr> {
        loop {
            let log = std::fs::read_to_string(self.get_log_path())?;
            if let Some(address) = log.lines().find_map(parse_listening_address) {
                return Ok(address);
            }
            if let Some(status) = self.child.try_wait()? {
                bail!("the server exited during start-up with {status}");
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }
}

fn parse_listening_address(log_line: &str) -> Option<SocketAddr> {
    serde_json::from_str::<Value>(log_line).ok()?["fields"]["address"].as_str()?.parse().ok()
}
