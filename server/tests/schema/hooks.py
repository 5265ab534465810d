"""Schemathesis hooks that combine generated requests with the valid ones from main.rs."""

import json
import os
import random
from pathlib import Path
from typing import Any, TypedDict

import schemathesis
from schemathesis import APIOperation, Case, HookContext, Response

Fields = dict[str, Any]


class ValidRequest(TypedDict):
    token: str
    path_parameters: Fields
    query: Fields
    body: Fields | list[int] | None


# The shares of generated requests that get real IDs, and that also get valid values.
REAL_ID_PROBABILITY = 0.9
VALID_FIELDS_PROBABILITY = 0.6

NOTIFICATION_EVENT_SCHEMA = {
    "type": "object",
    "required": ["event", "data"],
    "properties": {
        "event": {"const": "notification"},
        "data": {
            "contentMediaType": "application/json",
            "contentSchema": {"$ref": "#/components/schemas/Notification"},
        },
    },
}

VALID_REQUESTS: dict[str, ValidRequest] = json.loads(
    Path(os.environ["VALID_REQUESTS_PATH"]).read_text(encoding="utf-8")
)
RESPONSE_LOG_PATH = Path(os.environ["RESPONSE_LOG_PATH"])


def get_operation_id(operation: APIOperation) -> str:
    return operation.definition.raw["operationId"]


def keep_one_field(generated: Fields, valid: Fields, rng: random.Random) -> Fields:
    """Returns `valid` with one field of `generated`, which no other field's error can then hide."""
    return valid | dict(rng.sample(list(generated.items()), min(1, len(generated))))


@schemathesis.hook
def before_load_schema(context: HookContext, raw_schema: dict[str, Any]) -> None:
    """OpenAPI 3.1 describes a whole stream, as a string, but Schemathesis validates each event."""
    content = raw_schema["paths"]["/events"]["get"]["responses"]["200"]["content"]
    content["text/event-stream"]["schema"] = NOTIFICATION_EVENT_SCHEMA


@schemathesis.hook
def before_add_examples(context: HookContext, examples: list[Case]) -> None:
    """Makes the valid request the operation's only example, and so its first request."""
    assert context.operation is not None
    valid = VALID_REQUESTS[get_operation_id(context.operation)]
    case = context.operation.Case(path_parameters=valid["path_parameters"], query=valid["query"])
    if isinstance(valid["body"], list):
        case.body, case.media_type = bytes(valid["body"]), "application/octet-stream"
    elif valid["body"] is not None:
        case.body, case.media_type = valid["body"], "application/json"
    examples[:] = [case]


@schemathesis.hook
def before_call(context: HookContext, case: Case, kwargs: dict[str, Any]) -> None:
    """Adds the token, and to most requests the IDs and values that pass the first checks."""
    valid = VALID_REQUESTS[get_operation_id(case.operation)]
    case.headers["Authorization"] = f"Bearer {valid['token']}"

    # The generated values are the seed, so that a replayed case is changed in the same way. The
    # marker for an absent body is left out, because its repr holds a memory address.
    body = case.body if case.media_type else None
    rng = random.Random(ascii((case.path, case.path_parameters, case.query, body)))
    sample = rng.random()
    if sample < REAL_ID_PROBABILITY:
        case.path_parameters = dict(valid["path_parameters"])
    if sample < VALID_FIELDS_PROBABILITY:
        case.query = keep_one_field(case.query, valid["query"], rng)
        if isinstance(case.body, dict) and isinstance(valid["body"], dict):
            case.body = keep_one_field(case.body, valid["body"], rng)


@schemathesis.hook
def after_call(context: HookContext, case: Case, response: Response) -> None:
    with RESPONSE_LOG_PATH.open("a", encoding="utf-8") as log:
        log.write(f"{get_operation_id(case.operation)} {response.status_code}\n")
