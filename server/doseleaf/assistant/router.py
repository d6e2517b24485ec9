from fastapi import APIRouter

from doseleaf.assistant.schemas import Answer, QuestionRequest
from doseleaf.services import ServicesDependency

router = APIRouter()


@router.post("/v1/assistant/answers", summary="Ask Aura about the app or a label")
async def answer_question(request: QuestionRequest, services: ServicesDependency) -> Answer:
    return await services.assistant.answer_question(request)
