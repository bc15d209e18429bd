import shutil

import pytest
from sqlalchemy import delete, select, update

from aangan.admin.schemas import CityWrite, MaterialWrite, PlantWrite, StyleWrite
from aangan.catalog.models import City, Material, MoodboardTemplate, Plant
from aangan.catalog.starter_import import import_starter_catalog
from aangan.database import db

MAX_TOTAL_THUMBNAIL_BYTES = 1_200_000


def test_import_command_reports_added_rows(app):
    result = app.test_cli_runner().invoke(args=["catalog", "import"])

    assert result.output.splitlines() == [
        "cities: 72 added",
        "materials: 54 added",
        "plants: 24 added",
        "styles: 8 added",
        "moodboard_templates: 48 added",
    ]


def test_repeated_import_keeps_edits_and_adds_only_missing_rows(starter_catalog):
    limewash = Material.slug == "limewash"
    db.session.execute(update(Material).where(limewash).values(name="Chuna", image_id=None))
    db.session.execute(update(City).where(City.name == "Pune").values(name="Punyanagari"))
    db.session.execute(delete(Plant).where(Plant.slug == "tulsi"))

    added_row_counts = import_starter_catalog()

    assert {name: count for name, count in added_row_counts.items() if count} == {"plants": 1}
    edited_row = db.session.execute(select(Material.name, Material.image_id).where(limewash)).one()
    assert edited_row == ("Chuna", None)


def test_import_restores_missing_image_files(starter_catalog, client, media_directory):
    shutil.rmtree(media_directory)

    import_starter_catalog()

    image_url = client.get("/plants").json["items"][0]["imageUrl"]
    assert client.get(image_url).status_code == 200


@pytest.mark.parametrize(
    ("path", "write_schema"),
    [
        ("/cities", CityWrite),
        ("/materials", MaterialWrite),
        ("/plants", PlantWrite),
        ("/styles", StyleWrite),
    ],
)
def test_starter_entries_pass_admin_validation(starter_catalog, client, path, write_schema):
    for item in client.get(path).json["items"]:
        write = write_schema.model_validate(item, extra="ignore")

        assert write.model_dump(mode="json").items() <= item.items()


def test_starter_templates_refer_to_existing_items(starter_catalog):
    material_ids = set(db.session.scalars(select(Material.id)))
    plant_ids = set(db.session.scalars(select(Plant.id)))

    for template in db.session.scalars(select(MoodboardTemplate)):
        assert set(template.material_ids) <= material_ids
        assert set(template.plant_ids) <= plant_ids


def test_starter_thumbnails_fit_first_launch_data_budget(starter_catalog, client):
    responses = [
        client.get(item["thumbnailUrl"])
        for path in ("/materials", "/plants", "/styles")
        for item in client.get(path).json["items"]
    ]

    assert {response.content_type for response in responses} == {"image/webp"}
    assert sum(len(response.data) for response in responses) < MAX_TOTAL_THUMBNAIL_BYTES
