//! Checkout, points, refunds, the desk and reports.

mod checkout;
mod desk;
mod export;
mod fixture;
mod paused_gateway;
mod random_operations;
mod receipts;
mod redemption;
mod refunds;
mod reports;
mod slow_charges;
