"""The services behind the routes, built once per process from the injected dependencies."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from doseleaf.assistant.service import Answerer, AssistantService
from doseleaf.identification.barcode_service import BarcodeService
from doseleaf.identification.name_service import NameService
from doseleaf.identification.photo_service import PhotoService
from doseleaf.identification.photo_upload import PhotoUploads
from doseleaf.labels.service import LabelService
from doseleaf.providers.clients import Providers
from doseleaf.recalls.service import RecallService
from doseleaf.reminders.service import ReminderService
from doseleaf.text_reading.reader import TextReader


@dataclass(frozen=True)
class Services:
    labels: LabelService
    barcodes: BarcodeService
    names: NameService
    photos: PhotoService
    photo_uploads: PhotoUploads
    recalls: RecallService
    assistant: AssistantService
    reminders: ReminderService


def create_services(
    *, providers: Providers, text_reader: TextReader, answerer: Answerer, reminders: ReminderService
) -> Services:
    labels = LabelService(providers)
    barcodes = BarcodeService(providers, labels)
    names = NameService(providers, labels, barcodes)
    return Services(
        labels=labels,
        barcodes=barcodes,
        names=names,
        photos=PhotoService(text_reader, names, barcodes),
        photo_uploads=PhotoUploads(),
        recalls=RecallService(providers, labels),
        assistant=AssistantService(answerer, labels),
        reminders=reminders,
    )


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
