"""BM25 ranking of stemmed documents."""

import bm25s


class DocumentIndex:
    def __init__(self, documents: list[list[str]]) -> None:
        self._bm25 = bm25s.BM25()
        self._bm25.index(documents, show_progress=False)

    def score_documents(self, query_stems: list[str]) -> list[float]:
        """Returns one score per document, 0 where no stem occurs. `query_stems` is not empty."""
        scores: list[float] = self._bm25.get_scores(query_stems).tolist()
        return scores
