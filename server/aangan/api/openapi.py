"""Builds the OpenAPI document from the routes and their `operation` declarations."""

import inspect
import re
from collections.abc import Callable, Iterator
from typing import Any, get_args, get_origin

from flask import Flask, Response
from pydantic import BaseModel, TypeAdapter
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode

from aangan.api.conditional import ConditionalJson
from aangan.api.errors import ErrorResponse
from aangan.api.operations import Operation, get_operation

JsonObject = dict[str, Any]
SchemaKey = tuple[object, JsonSchemaMode]

PATH_PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")
COMPONENT_PREFIX = "#/components/schemas/"


class _ComponentGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        """Name the component of `MaterialSchema` "Material"; the ORM model has the bare name."""
        return super().normalize_name(name).removesuffix("Schema")

    def field_title_should_be_set(self, schema: object) -> bool:
        return False


def build_openapi_document(app: Flask) -> JsonObject:
    routes = sorted(_iterate_routes(app), key=lambda route: route[:2])
    adapters: dict[SchemaKey, TypeAdapter[Any]] = {
        (ErrorResponse, "serialization"): TypeAdapter(ErrorResponse)
    }
    for _path, _method, view in routes:
        adapters.update(_collect_adapters(get_operation(view)))
    schemas, definitions = TypeAdapter.json_schemas(
        [(key, mode, adapter) for (key, mode), adapter in adapters.items()],
        ref_template=COMPONENT_PREFIX + "{model}",
        schema_generator=_ComponentGenerator,
    )
    components = definitions["$defs"]

    paths: dict[str, JsonObject] = {}
    for path, method, view in routes:
        paths.setdefault(path, {})[method] = _describe_operation(view, schemas, components)
    return {
        "openapi": "3.1.0",
        "info": {"title": "Aangan API", "version": "1.0.0"},
        "security": [{"sessionToken": []}],
        "paths": paths,
        "components": {
            "schemas": components,
            "securitySchemes": {"sessionToken": {"type": "http", "scheme": "bearer"}},
        },
    }


def _iterate_routes(app: Flask) -> Iterator[tuple[str, str, Callable[..., object]]]:
    for rule in app.url_map.iter_rules():
        path = PATH_PARAMETER_PATTERN.sub(lambda match: f"{{{to_camel(match[1])}}}", rule.rule)
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}:
            yield path, method.lower(), app.view_functions[rule.endpoint]


def _get_response_schema(declaration: Operation) -> type[BaseModel] | None:
    return_type = declaration.return_type
    if get_origin(return_type) is ConditionalJson:
        return_type = get_args(return_type)[0]
    return return_type if issubclass(return_type, BaseModel) else None


def _collect_adapters(declaration: Operation) -> Iterator[tuple[SchemaKey, TypeAdapter[Any]]]:
    for adapter in declaration.path_adapters.values():
        yield (adapter, "validation"), adapter
    for schema in (declaration.body_schema, declaration.form_schema, declaration.query_schema):
        if schema:
            yield (schema, "validation"), TypeAdapter(schema)
    if schema := _get_response_schema(declaration):
        yield (schema, "serialization"), TypeAdapter(schema)


def _describe_operation(
    view: Callable[..., object], schemas: dict[SchemaKey, JsonObject], components: JsonObject
) -> JsonObject:
    declaration = get_operation(view)
    description: JsonObject = {"operationId": to_camel(view.__name__)}
    if docstring := inspect.getdoc(view):
        description["description"] = docstring
    if declaration.public:
        description["security"] = []
    if parameters := list(_describe_parameters(declaration, schemas, components)):
        description["parameters"] = parameters
    if schema := declaration.body_schema or declaration.form_schema:
        media_type = "application/json" if declaration.body_schema else "multipart/form-data"
        description["requestBody"] = {
            "required": True,
            "content": {media_type: {"schema": schemas[schema, "validation"]}},
        }
    description["responses"] = _describe_responses(declaration, schemas)
    return description


def _describe_parameters(
    declaration: Operation, schemas: dict[SchemaKey, JsonObject], components: JsonObject
) -> Iterator[JsonObject]:
    for name, adapter in declaration.path_adapters.items():
        schema = schemas[adapter, "validation"]
        yield {"name": to_camel(name), "in": "path", "required": True, "schema": schema}
    if declaration.query_schema:
        reference = schemas[declaration.query_schema, "validation"]["$ref"]
        query = components[reference.removeprefix(COMPONENT_PREFIX)]
        for name, schema in query["properties"].items():
            is_required = name in query.get("required", ())
            yield {"name": name, "in": "query", "required": is_required, "schema": schema}


def _describe_responses(declaration: Operation, schemas: dict[SchemaKey, JsonObject]) -> JsonObject:
    def describe_json(description: str, schema: type[BaseModel]) -> JsonObject:
        content = {"application/json": {"schema": schemas[schema, "serialization"]}}
        return {"description": description, "content": content}

    responses: JsonObject = {}
    if schema := _get_response_schema(declaration):
        responses[str(declaration.status)] = describe_json("Success", schema)
    elif declaration.return_type is Response:
        binary_schema = {"type": "string", "format": "binary"}
        responses["200"] = {"description": "File", "content": {"*/*": {"schema": binary_schema}}}
    else:
        responses["204"] = {"description": "No content"}
    if get_origin(declaration.return_type) is ConditionalJson:
        responses["304"] = {"description": "If-None-Match equals the current ETag"}
    responses["default"] = describe_json("Error", ErrorResponse)
    return responses
