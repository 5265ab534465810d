//! Invalid values in each field of each operation, derived from the OpenAPI document. A request
//! that runs into a timeout returns 503, so a 4xx response is also a prompt one.

use reqwest::RequestBuilder;
use serde_json::{Map, Value, json};

use crate::support::{
    Operation, PopulatedClub, TestApp, TestResponse, list_operations, load_document,
};

/// Invalid values for the fields that have one of `schema_types`.
struct Mutation {
    schema_types: &'static [&'static str],
    values: Vec<Value>,
}

impl Mutation {
    /// Returns copies of `valid`, each with one field, at any depth, set to one invalid value.
    fn list_variants(&self, document: &Value, schema: &Value, valid: &Value) -> Vec<Value> {
        if let Some(reference) = schema["$ref"].as_str() {
            return self.list_variants(document, document.pointer(&reference[1..]).unwrap(), valid);
        }
        if let Some(options) = schema["oneOf"].as_array() {
            let list_variants = |option| self.list_variants(document, option, valid);
            return options.iter().flat_map(list_variants).collect();
        }
        // A nullable field lists its type before "null".
        match schema["type"].as_str().or(schema["type"][0].as_str()).unwrap_or_default() {
            "array" => (self.list_variants(document, &schema["items"], &valid[0]).into_iter())
                .map(|item| json!([item]))
                .collect(),
            "object" => {
                let mut variants = Vec::new();
                for (name, property) in schema["properties"].as_object().into_iter().flatten() {
                    for value in self.list_variants(document, property, &valid[name]) {
                        let mut variant = valid.clone();
                        variant[name] = value;
                        variants.push(variant);
                    }
                }
                variants
            }
            schema_type if self.schema_types.contains(&schema_type) => self.values.clone(),
            _ => Vec::new(),
        }
    }
}

fn create_query_schema(operation: &Operation) -> Value {
    let parameters = operation.definition["parameters"].as_array().into_iter().flatten();
    let properties: Map<_, _> = parameters
        .filter(|parameter| parameter["in"] == "query")
        .map(|query| (query["name"].as_str().unwrap().to_owned(), query["schema"].clone()))
        .collect();
    json!({ "type": "object", "properties": properties })
}

fn get_body_schema<'a>(operation: &Operation<'a>) -> &'a Value {
    &operation.definition["requestBody"]["content"]["application/json"]["schema"]
}

fn create_request(fixture: &PopulatedClub, operation: &Operation) -> RequestBuilder {
    let path = fixture.resolve_path(operation.path);
    fixture.get_caller(operation).create_request(operation.method.clone(), &path)
}

async fn assert_every_variant_is_rejected(mutation: Mutation) {
    let (app, document) = (TestApp::start().await, load_document());
    let fixture = app.create_populated_club().await;
    let (mut request_count, mut failures) = (0, Vec::new());
    for operation in list_operations(&document) {
        let query = fixture.create_valid_query(&operation);
        let body = fixture.create_valid_body(&operation);
        let queries = mutation.list_variants(&document, &create_query_schema(&operation), &query);
        let bodies = mutation.list_variants(&document, get_body_schema(&operation), &body);
        let variants = (queries.iter().map(|variant| (variant, &body)))
            .chain(bodies.iter().map(|variant| (&query, variant)));
        for (query, body) in variants {
            let request = create_request(&fixture, &operation).query(query).json(body);
            let status = TestResponse::receive(request).await.status;
            request_count += 1;
            if !(400..500).contains(&status) {
                let Operation { method, path, .. } = &operation;
                failures.push(format!("{status} from {method} {path} {query} {body}"));
            }
        }
    }
    assert_ne!(request_count, 0);
    assert!(failures.is_empty(), "{}", failures.join("\n"));
    app.assert_invariants().await;
}

#[tokio::test]
async fn nul_byte_in_any_string_is_rejected() {
    let values = vec![json!("a\0b")];

    assert_every_variant_is_rejected(Mutation { schema_types: &["string"], values }).await;
}

#[tokio::test]
async fn non_finite_value_in_any_number_is_rejected() {
    let values = vec![json!("NaN"), json!("inf")];

    assert_every_variant_is_rejected(Mutation { schema_types: &["number"], values }).await;
}

#[tokio::test]
async fn huge_value_in_any_number_is_rejected() {
    let values = json!([i32::MAX, i32::MIN, i64::MAX, i64::MIN, f64::MAX]);
    let values = values.as_array().unwrap().clone();

    assert_every_variant_is_rejected(Mutation { schema_types: &["integer", "number"], values })
        .await;
}

#[tokio::test]
async fn nul_byte_in_any_path_parameter_returns_400() {
    let (app, document) = (TestApp::start().await, load_document());
    let player = app.create_user("Maya").await;

    for operation in list_operations(&document).iter().filter(|item| item.path.contains('{')) {
        let path = operation.path.replace('{', "%00").replace('}', "");
        let request = player.create_request(operation.method.clone(), &path);
        let response = TestResponse::receive(request).await;

        assert_eq!(response.status, 400, "{} {}", operation.method, operation.path);
    }
    app.assert_invariants().await;
}

#[tokio::test]
async fn oversized_json_body_returns_413() {
    let (app, document) = (TestApp::start().await, load_document());
    let fixture = app.create_populated_club().await;
    let body = json!({ "padding": "x".repeat(65_536) });

    for operation in
        list_operations(&document).iter().filter(|item| !get_body_schema(item).is_null())
    {
        let response = TestResponse::receive(create_request(&fixture, operation).json(&body)).await;

        assert_eq!(response.status, 413, "{} {}", operation.method, operation.path);
    }
    app.assert_invariants().await;
}
