import pytest

from doseleaf.export_openapi import main


@pytest.fixture
def output_path(tmp_path):
    path = tmp_path / "openapi.json"
    main(["--output", str(path)])
    return path


def test_operation_id_is_the_handler_name(output_path):
    assert '"operationId": "put_reminder_registration"' in output_path.read_text()


def test_check_passes_until_the_file_is_stale(output_path):
    arguments = ["--output", str(output_path), "--check"]
    main(arguments)
    output_path.write_text("{}")
    with pytest.raises(SystemExit, match="stale"):
        main(arguments)
