use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestClub, TestResponse, merge_fields};

impl TestClub {
    /// Requests a closure for rain on Thursday 2027-06-03.
    pub async fn request_closure(
        &self,
        court_ids: &[Uuid],
        start_time: &str,
        end_time: &str,
        confirmed: bool,
    ) -> TestResponse {
        let body = json!({
            "courtIds": court_ids,
            "date": "2027-06-03",
            "startTime": start_time,
            "endTime": end_time,
            "reason": "Rain",
            "confirmed": confirmed,
        });
        self.staff.post(&format!("/clubs/{}/closures", self.id), body).await
    }

    /// Books court 1 from 10:00 to 11:00 on 2027-06-03, with `fields` added to the body.
    pub async fn request_desk_booking(&self, fields: Value) -> TestResponse {
        let body = json!({
            "courtId": self.court_ids[0],
            "start": "2027-06-03T10:00:00-05:00",
            "end": "2027-06-03T11:00:00-05:00",
        });
        self.staff.post(&format!("/clubs/{}/bookings", self.id), merge_fields(body, fields)).await
    }

    pub async fn list_reservations(&self, date: &str) -> Vec<Value> {
        let schedule = self.staff.get(&format!("/clubs/{}/schedule?date={date}", self.id)).await;
        schedule.assert_status(200)["reservations"].as_array().unwrap().clone()
    }
}
