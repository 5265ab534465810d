use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::task::JoinHandle;

use crate::mailer::find_sign_in_code;

/// The lines of one message: its envelope commands, its headers and its body.
pub type Transcript = Vec<String>;

/// Accepts every message over real SMTP and records it.
pub struct LoopbackSmtpServer {
    pub url: String,
    transcripts: Arc<Mutex<Vec<Transcript>>>,
    task: JoinHandle<()>,
}

impl LoopbackSmtpServer {
    pub async fn start() -> io::Result<Self> {
        Self::start_on(TcpListener::bind("127.0.0.1:0").await?)
    }

    pub fn start_on(listener: TcpListener) -> io::Result<Self> {
        let url = format!("smtp://{}", listener.local_addr()?);
        let transcripts = Arc::new(Mutex::new(Vec::new()));
        let task_transcripts = transcripts.clone();
        let task = tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(serve_connection(socket, task_transcripts.clone()));
            }
        });
        Ok(Self { url, transcripts, task })
    }

    /// Oldest first.
    pub fn list_transcripts(&self, address: &str) -> Vec<Transcript> {
        let recipient = format!("RCPT TO:<{address}>");
        self.transcripts
            .lock()
            .unwrap()
            .iter()
            .filter(|lines| lines.contains(&recipient))
            .cloned()
            .collect()
    }

    pub fn find_last_sign_in_code(&self, address: &str) -> Option<String> {
        let lines = self.list_transcripts(address).concat();
        lines.iter().rev().find_map(|line| find_sign_in_code(line.strip_prefix("Subject: ")?))
    }
}

impl Drop for LoopbackSmtpServer {
    fn drop(&mut self) {
        self.task.abort();
    }
}

async fn serve_connection(
    socket: TcpStream,
    transcripts: Arc<Mutex<Vec<Transcript>>>,
) -> io::Result<()> {
    socket.set_nodelay(true)?;
    let (reader, mut writer) = socket.into_split();
    let mut lines = BufReader::new(reader).lines();
    let (mut transcript, mut is_content) = (Transcript::new(), false);
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        transcript.push(line.clone());
        let reply = match (is_content, line.as_str()) {
            (true, ".") => {
                is_content = false;
                transcripts.lock().unwrap().push(std::mem::take(&mut transcript));
                "250 OK\r\n"
            }
            (true, _) => continue,
            (false, "DATA") => {
                is_content = true;
                "354 Continue\r\n"
            }
            (false, _) => "250 OK\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
