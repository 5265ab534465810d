mod crews;
mod full_session;
mod games;
mod lifecycle;
mod names;
mod players;
mod staff;

const STACK: &[&str] = &["onDeck", "waiting"];
const ON_COURT: &[&str] = &["onCourt"];
