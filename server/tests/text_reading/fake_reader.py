from doseleaf.text_reading.reader import PhotoText


class FakeTextReader:
    """Returns `text` for every photo. The default is a blurry photo without text."""

    def __init__(self, text=None):
        self.text = text or PhotoText(is_blurry=True)
        self.photos = []

    async def read_text(self, photo, is_sufficient):
        self.photos.append(photo)
        return self.text
