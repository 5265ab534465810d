use serde_json::{Value, json};

use super::{BOOKING_START, Operation, PopulatedClub, TestApp, TestResponse, create_daily_hours};

impl PopulatedClub {
    /// Sends one of `list_read_operations` to the instance `app`.
    pub async fn read_resource(&self, app: &TestApp, operation: &Operation<'_>) -> TestResponse {
        let request = (app.connect_user(self.get_caller(operation)))
            .create_request(operation.method.clone(), &self.resolve_path(operation.path))
            .query(&self.create_valid_query(operation));
        TestResponse::receive(request).await
    }

    /// Returns the required query parameters, with values that pass validation.
    pub fn create_valid_query(&self, operation: &Operation) -> Value {
        let mut query = self.replace_samples(operation.create_sample_query().into());
        if operation.has_parameter("lat") {
            (query["lat"], query["lng"]) = (json!(30.26), json!(-97.75));
        }
        query
    }

    /// Returns the required body fields, with values that pass validation.
    pub fn create_valid_body(&self, operation: &Operation) -> Value {
        self.replace_samples(operation.create_sample_body())
    }

    fn replace_samples(&self, mut fields: Value) -> Value {
        let court_id = self.club.court_ids[3];
        let valid_values = json!({
            "clubId": self.club.id, "courtId": court_id, "courtIds": [court_id],
            "coachId": self.coach.id, "email": self.opponent.email,
            "teamA": [self.player.id], "teamB": [self.opponent.id], "scoreA": 11, "scoreB": 7,
            "date": "2027-06-04", "from": "2027-06-01", "to": "2027-06-30",
            "startTime": "14:00", "endTime": "15:00", "minutes": 60,
            "start": BOOKING_START, "end": "2027-06-03T11:00:00-05:00",
            "timezone": "America/Chicago", "currency": "USD",
            "openingHours": create_daily_hours("06:00", "22:00"),
            "skillMin": 3.0, "skillMax": 4.0, "capacity": 8, "partySize": 2,
        });
        for (name, value) in fields.as_object_mut().unwrap() {
            if let Some(valid_value) = valid_values.get(name) {
                *value = valid_value.clone();
            }
        }
        fields
    }
}
