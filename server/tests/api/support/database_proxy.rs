use std::io;

use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream, UnixStream};
use tokio::sync::watch;
use tokio_util::either::Either;
use tokio_util::task::AbortOnDropHandle;
use url::Url;

use super::TestDatabase;

#[derive(Clone, Copy, PartialEq)]
enum ProxyState {
    Forwarding,
    Disconnected,
    Stalled,
}

/// A loopback TCP proxy in front of a test database.
pub struct DatabaseProxy {
    pub url: String,
    state: watch::Sender<ProxyState>,
    _accept_task: AbortOnDropHandle<()>,
}

impl DatabaseProxy {
    pub async fn start(database: &TestDatabase) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = Url::parse(&database.url).unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();
        url.set_query(None);

        let state = watch::Sender::new(ProxyState::Forwarding);
        let (options, mut receiver) = (database.get_options(), state.subscribe());
        let accept_task = tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                if *receiver.borrow_and_update() != ProxyState::Disconnected {
                    tokio::spawn(forward_connection(client, options.clone(), receiver.clone()));
                }
            }
        });
        Self { url: url.into(), state, _accept_task: AbortOnDropHandle::new(accept_task) }
    }

    /// Closes the open connections, and every new one until `resume_forwarding`.
    pub fn disconnect_clients(&self) {
        self.state.send_replace(ProxyState::Disconnected);
    }

    pub fn resume_forwarding(&self) {
        self.state.send_replace(ProxyState::Forwarding);
    }

    /// Stops forwarding on the open connections without closing them, as a failover or an expired
    /// NAT entry does. New connections work.
    pub fn stall_open_connections(&self) {
        self.state.send_replace(ProxyState::Stalled);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    options: PgConnectOptions,
    mut state: watch::Receiver<ProxyState>,
) -> io::Result<()> {
    client.set_nodelay(true)?;
    let mut upstream = connect_upstream(&options).await?;
    tokio::select! {
        result = copy_bidirectional(&mut client, &mut upstream) => return result.map(drop),
        _ = state.changed() => drop(upstream),
    }
    if *state.borrow() == ProxyState::Stalled {
        tokio::io::copy(&mut client, &mut tokio::io::sink()).await?;
    }
    Ok(())
}

async fn connect_upstream(options: &PgConnectOptions) -> io::Result<Either<TcpStream, UnixStream>> {
    let socket_directory = options.get_socket().and_then(|path| path.to_str());
    let (host, port) = (socket_directory.unwrap_or(options.get_host()), options.get_port());
    if host.starts_with('/') {
        return UnixStream::connect(format!("{host}/.s.PGSQL.{port}")).await.map(Either::Right);
    }
    let stream = TcpStream::connect((host, port)).await?;
    stream.set_nodelay(true)?;
    Ok(Either::Left(stream))
}
