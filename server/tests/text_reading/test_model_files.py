import pytest

from doseleaf.text_reading.model_files import CHARACTER_FILE, read_model_file


def test_refuses_a_file_with_another_checksum(tmp_path):
    (tmp_path / CHARACTER_FILE).write_text("altered")

    with pytest.raises(ValueError, match="SHA-256"):
        read_model_file(tmp_path, CHARACTER_FILE)
