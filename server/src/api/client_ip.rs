//! The address that rate limits attribute a request to.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{Error, Result};
use crate::state::AppState;

/// One subscriber controls a whole /64, so the interface identifier is ignored.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(Error::internal)?;
        let headers = parts.headers.get_all("x-forwarded-for").iter();
        let values: Vec<_> =
            headers.map(|value| String::from_utf8_lossy(value.as_bytes())).collect();
        Ok(Self(resolve_client_ip(peer.ip(), &values.join(","), &state.settings.trusted_proxies)))
    }
}

/// Each proxy appends its peer to `forwarded_for`, and the client can write anything before that.
/// So the list is read from the right, for as long as the address reached is a trusted proxy.
fn resolve_client_ip(peer: IpAddr, forwarded_for: &str, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut client = peer.to_canonical();
    for hop in forwarded_for.rsplit(',').map_while(|hop| hop.trim().parse::<IpAddr>().ok()) {
        if !trusted_proxies.iter().any(|network| network.contains(&client)) {
            break;
        }
        client = hop.to_canonical();
    }
    match client {
        IpAddr::V4(_) => client,
        IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, forwarded_for: &str) -> String {
        let trusted_proxies = ["192.0.2.0/24".parse().unwrap()];
        resolve_client_ip(peer.parse().unwrap(), forwarded_for, &trusted_proxies).to_string()
    }

    #[test]
    fn header_from_untrusted_peer_is_ignored() {
        assert_eq!(resolve_behind_proxy("203.0.113.9", "198.51.100.1"), "203.0.113.9");
    }

    #[test]
    fn client_is_the_last_untrusted_address() {
        let forwarded_for = "198.51.100.1, 203.0.113.9, 192.0.2.2";
        assert_eq!(resolve_behind_proxy("192.0.2.1", forwarded_for), "203.0.113.9");
    }

    #[test]
    fn malformed_header_resolves_to_the_peer() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "198.51.100.1, unknown"), "192.0.2.1");
    }

    #[test]
    fn ipv6_client_resolves_to_its_network() {
        assert_eq!(resolve_behind_proxy("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::");
    }
}
