//! The operations of the OpenAPI document, for tests that cover every route.

use dinkline_server::api::render_openapi;
use reqwest::Method;
use serde_json::{Map, Value, json};
use uuid::Uuid;

pub fn load_document() -> Value {
    serde_json::from_str(&render_openapi().unwrap()).unwrap()
}

pub struct Operation<'a> {
    pub method: Method,
    /// With its placeholders, such as `/clubs/{id}`.
    pub path: &'a str,
    pub definition: &'a Value,
    document: &'a Value,
}

pub fn list_operations(document: &Value) -> Vec<Operation<'_>> {
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation { method, path, definition, document });
        }
    }
    operations
}

/// Returns the GET operations that need only a `PopulatedClub` to send a complete 200 response.
pub fn list_read_operations(document: &Value) -> Vec<Operation<'_>> {
    let mut operations = list_operations(document);
    operations.retain(|operation| {
        operation.method == Method::GET && !["/events", "/checkout/quote"].contains(&operation.path)
    });
    operations
}

impl Operation<'_> {
    pub fn get_id(&self) -> &str {
        self.definition["operationId"].as_str().unwrap()
    }

    pub fn has_parameter(&self, name: &str) -> bool {
        let mut parameters = self.definition["parameters"].as_array().into_iter().flatten();
        parameters.any(|parameter| parameter["name"] == name)
    }

    pub fn is_for_staff(&self) -> bool {
        self.definition["tags"].as_array().unwrap().contains(&json!("staff"))
    }

    /// Returns a JSON body with a well-typed value for each required field.
    pub fn create_sample_body(&self) -> Value {
        self.create_sample(&self.definition["requestBody"]["content"]["application/json"]["schema"])
    }

    /// Returns a well-typed value for each required query parameter.
    pub fn create_sample_query(&self) -> Map<String, Value> {
        let parameters = self.definition["parameters"].as_array().into_iter().flatten();
        parameters
            .filter(|parameter| parameter["in"] == "query" && parameter["required"] == true)
            .map(|parameter| {
                (
                    parameter["name"].as_str().unwrap().to_owned(),
                    self.create_sample(&parameter["schema"]),
                )
            })
            .collect()
    }

    fn create_sample(&self, schema: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.create_sample(self.document.pointer(&reference[1..]).unwrap());
        }
        if let Some(value) = schema["examples"].get(0).or(schema["enum"].get(0)) {
            return value.clone();
        }
        match schema["type"].as_str() {
            Some("string") if schema["format"] == "uuid" => json!(Uuid::new_v4()),
            Some("string") => json!("sample"),
            Some("integer" | "number") => json!(1),
            Some("boolean") => json!(true),
            Some("array") => json!([self.create_sample(&schema["items"])]),
            _ => {
                let names =
                    schema["required"].as_array().into_iter().flatten().filter_map(Value::as_str);
                names.map(|name| (name, self.create_sample(&schema["properties"][name]))).collect()
            }
        }
    }
}
