import io
import shutil

from PIL import Image
from urllib3 import encode_multipart_formdata

from fault_injection.deploy_files import DEPLOY_DIRECTORY
from fault_injection.faults import stop_temporarily

HISTORY_QUERY = """
    SELECT report::text FROM reports_report report
    UNION ALL SELECT intervention::text FROM reports_intervention intervention
    UNION ALL SELECT transition::text FROM reports_statustransition transition
    ORDER BY 1
"""


def upload_photo(admin_client, atm_id):
    image_file = io.BytesIO()
    Image.effect_noise((320, 240), 40).save(image_file, "JPEG")
    body, content_type = encode_multipart_formdata({"file": ("photo.jpg", image_file.getvalue())})
    admin_client.send_request("PUT", f"/atms/{atm_id}/photo", body, {"Content-Type": content_type})


def read_state(deployment, client, atm_id):
    photo_url = client.send_request("GET", f"/atms/{atm_id}").parse_json()["photo_url"]
    return {
        "statuses": client.send_request("GET", "/atms").parse_json()["atms"],
        "history": deployment.fetch_column(HISTORY_QUERY),
        "photo": Image.open(io.BytesIO(client.send_request("GET", photo_url).body)).tobytes(),
    }


def restore_into_empty_database(deployment, backup_directory):
    with stop_temporarily(*deployment.units):
        deployment.create_empty_database()
        shutil.rmtree(deployment.environment["MEDIA_ROOT"])
        deployment.run_command(DEPLOY_DIRECTORY / "restore", backup_directory)


def test_restore_gives_identical_statuses_history_and_photos(
    deployment, admin_client, atm_id, tmp_path
):
    upload_photo(admin_client, atm_id)
    admin_client.send_report(atm_id)
    admin_client.send_request("POST", "/interventions", {"atm_id": atm_id})
    admin_client.send_report(atm_id)
    expected_state = read_state(deployment, admin_client, atm_id)
    deployment.run_command(DEPLOY_DIRECTORY / "backup", tmp_path / "backup")

    restore_into_empty_database(deployment, tmp_path / "backup")

    assert read_state(deployment, admin_client, atm_id) == expected_state


def test_backup_during_traffic_holds_every_earlier_report(deployment, traffic, tmp_path):
    with traffic.run():
        expected_device_ids = set(traffic.acknowledged_device_ids)
        deployment.run_command(DEPLOY_DIRECTORY / "backup", tmp_path / "backup")

    restore_into_empty_database(deployment, tmp_path / "backup")

    device_ids = deployment.fetch_column("SELECT device_user_id::text FROM reports_report")
    assert expected_device_ids <= set(device_ids)
