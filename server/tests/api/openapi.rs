use std::collections::BTreeSet;

use dinkline_server::api::render_openapi;
use serde_json::Value;

use crate::support::{list_operations, load_document};

/// Collects the names of the schemas that `value` refers to, directly or not.
fn collect_references(document: &Value, value: &Value, names: &mut BTreeSet<String>) {
    if let Some(reference) = value["$ref"].as_str() {
        let name = reference.rsplit('/').next().unwrap();
        if names.insert(name.to_owned()) {
            collect_references(document, &document["components"]["schemas"][name], names);
        }
    }
    let members = value.as_object().into_iter().flat_map(|object| object.values());
    for child in members.chain(value.as_array().into_iter().flatten()) {
        collect_references(document, child, names);
    }
}

#[test]
fn committed_document_matches_the_handlers() {
    let is_current = include_str!("../../openapi.json") == render_openapi().unwrap();
    assert!(is_current, "openapi.json is outdated: run `npm run generate`");
}

#[test]
fn every_reference_resolves() {
    let document = load_document();
    let mut names = BTreeSet::new();
    collect_references(&document, &document["paths"], &mut names);

    names.retain(|name| document["components"]["schemas"][name].is_null());

    assert_eq!(names, BTreeSet::new());
}

#[test]
fn operation_ids_are_unique() {
    let document = load_document();
    let mut seen_ids = BTreeSet::new();

    let mut ids: Vec<_> =
        list_operations(&document).iter().map(|operation| operation.get_id().to_owned()).collect();
    ids.retain(|id| !seen_ids.insert(id.clone()));

    assert_eq!(ids, Vec::<String>::new());
}

#[test]
fn every_response_field_is_required() {
    let document = load_document();
    let mut names = BTreeSet::new();
    for operation in list_operations(&document) {
        collect_references(&document, &operation.definition["responses"], &mut names);
    }
    names.remove("ErrorBody");

    names.retain(|name| {
        let schema = &document["components"]["schemas"][name];
        let property_count =
            schema["properties"].as_object().map_or(0, |properties| properties.len());
        schema["required"].as_array().map_or(0, Vec::len) != property_count
    });

    assert_eq!(names, BTreeSet::new(), "mark nullable fields with #[schema(required)]");
}
