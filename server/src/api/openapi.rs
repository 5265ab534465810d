//! The OpenAPI document, generated from the handlers.

use serde_json::{Map, Value, json};
use utoipa::OpenApi;

use crate::domain::court_closures::ScheduleImpact;
use crate::error::Error;
use crate::time::{LocalDate, LocalTime, RequestTime};

/// Schemas that only query parameters or the default response refer to must be listed here.
#[derive(OpenApi)]
#[openapi(
    info(title = "Dinkline API", description = "Clubs, court booking, open play and coaching."),
    components(schemas(Error, LocalDate, LocalTime, RequestTime, ScheduleImpact)),
    security(("authToken" = []))
)]
struct BaseDocument;

pub fn render_document(routes: utoipa::openapi::OpenApi) -> serde_json::Result<String> {
    let mut document = serde_json::to_value(BaseDocument::openapi().merge_from(routes))?;
    document["components"]["securitySchemes"] =
        json!({ "authToken": { "type": "http", "scheme": "bearer" } });
    if let Some(info) = document["info"].as_object_mut() {
        info.remove("license");
    }
    if let Some(paths) = document["paths"].as_object_mut() {
        complete_responses(paths);
    }
    if let Some(schemas) = document["components"]["schemas"].as_object_mut() {
        extract_page_items(schemas);
    }
    Ok(serde_json::to_string_pretty(&document)? + "\n")
}

fn complete_responses(paths: &mut Map<String, Value>) {
    for operation in paths.values_mut().filter_map(Value::as_object_mut).flat_map(Map::values_mut) {
        // OpenAPI requires a description on every response.
        for response in operation["responses"].as_object_mut().into_iter().flat_map(Map::values_mut)
        {
            response["description"] = json!("Success");
        }
        operation["responses"]["default"] = json!({
            "description": "Error",
            "content": { "application/json": { "schema": create_reference("ErrorBody") } },
        });
    }
}

/// utoipa inlines `T` in the schema of `Page<T>`, which would give clients two types for it.
fn extract_page_items(schemas: &mut Map<String, Value>) {
    let mut item_schemas = Map::new();
    for (name, schema) in schemas.iter_mut() {
        if let Some(item_name) = name.strip_prefix("Page_") {
            let inlined = &mut schema["properties"]["items"]["items"];
            item_schemas.insert(
                item_name.to_owned(),
                std::mem::replace(inlined, create_reference(item_name)),
            );
        }
    }
    schemas.append(&mut item_schemas);
}

fn create_reference(schema_name: &str) -> Value {
    json!({ "$ref": format!("#/components/schemas/{schema_name}") })
}
