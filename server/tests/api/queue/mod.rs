mod crews;
mod games;
mod lifecycle;
mod morning;
mod names;
mod players;
mod staff;

const STACK: &[&str] = &["onDeck", "waiting"];
const ON_COURT: &[&str] = &["onCourt"];
