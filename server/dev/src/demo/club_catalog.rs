//! The demo clubs' settings.

pub struct ClubTemplate {
    /// Fixed, because the app selects a club's art by its ID.
    pub id: u128,
    pub name: &'static str,
    pub address: &'static str,
    pub city: City,
    pub coordinates: (f64, f64),
    pub court_count: i32,
    /// The first courts are the indoor ones.
    pub indoor_count: usize,
    /// Opening and closing hour, every day.
    pub hours: (i8, i8),
    pub slot_price: i64,
    /// Applies on weekday evenings and weekend mornings.
    pub peak_price: Option<i64>,
    pub open_play: bool,
    pub coaching: bool,
    pub rewards: bool,
}

pub struct City {
    pub name: &'static str,
    pub timezone: &'static str,
    pub currency: &'static str,
}

const AUSTIN: City = City { name: "Austin", timezone: "America/Chicago", currency: "USD" };

pub const RIVERSIDE: ClubTemplate = ClubTemplate {
    id: 0x180,
    name: "Riverside Pickleball",
    address: "1200 W Riverside Dr",
    city: AUSTIN,
    coordinates: (30.2610, -97.7550),
    court_count: 8,
    indoor_count: 4,
    hours: (6, 22),
    slot_price: 1000,
    peak_price: Some(1400),
    open_play: true,
    coaching: true,
    rewards: true,
};

pub const EASTSIDE: ClubTemplate = ClubTemplate {
    id: 0x181,
    name: "Eastside Paddle Club",
    address: "2400 E 6th St",
    coordinates: (30.2596, -97.7170),
    court_count: 6,
    indoor_count: 0,
    peak_price: Some(1200),
    ..RIVERSIDE
};

pub const OTHER_CLUBS: [ClubTemplate; 7] = [
    ClubTemplate {
        id: 0x182,
        name: "The Kitchen Yard",
        address: "4700 Burnet Rd",
        coordinates: (30.3176, -97.7397),
        court_count: 10,
        indoor_count: 2,
        hours: (7, 0),
        slot_price: 800,
        peak_price: Some(1100),
        coaching: false,
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x183,
        name: "Greater Hill Country Community Racquet and Pickleball Pavilion",
        address: "9100 Southwest Pkwy",
        coordinates: (30.2573, -97.8890),
        court_count: 24,
        indoor_count: 12,
        hours: (5, 23),
        slot_price: 900,
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x184,
        name: "Bouldin Creek Court",
        address: "905 W Mary St",
        coordinates: (30.2488, -97.7600),
        court_count: 1,
        indoor_count: 0,
        hours: (8, 20),
        slot_price: 0,
        peak_price: None,
        open_play: false,
        coaching: false,
        rewards: false,
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x185,
        name: "Mile High Dinks",
        address: "3300 Walnut St",
        city: City { name: "Denver", timezone: "America/Denver", currency: "USD" },
        coordinates: (39.7670, -104.9770),
        indoor_count: 8,
        hours: (0, 0),
        slot_price: 1200,
        peak_price: Some(1600),
        rewards: false,
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x186,
        name: "Pickleball du Plateau",
        address: "5300 Rue Saint-Denis",
        city: City { name: "Montréal", timezone: "America/Toronto", currency: "CAD" },
        coordinates: (45.5280, -73.5910),
        court_count: 5,
        indoor_count: 5,
        slot_price: 1400,
        peak_price: Some(1800),
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x187,
        name: "Harbourside Pickleball",
        address: "40 Bank St, Pyrmont",
        city: City { name: "Sydney", timezone: "Australia/Sydney", currency: "AUD" },
        coordinates: (-33.8710, 151.1890),
        court_count: 6,
        indoor_count: 0,
        slot_price: 1500,
        peak_price: Some(2000),
        ..RIVERSIDE
    },
    ClubTemplate {
        id: 0x188,
        name: "Shibaura Rooftop Courts",
        address: "3-9-1 Shibaura, Minato",
        city: City { name: "Tokyo", timezone: "Asia/Tokyo", currency: "JPY" },
        coordinates: (35.6430, 139.7490),
        court_count: 3,
        indoor_count: 0,
        hours: (9, 23),
        slot_price: 2200,
        peak_price: Some(3000),
        rewards: false,
        ..RIVERSIDE
    },
];
