"""BM25 ranking of stemmed documents."""

import bm25s

# Chosen by cross-validation on the questions of the help articles.
_TERM_SATURATION = 4.0
_LENGTH_NORMALIZATION = 0.4


class DocumentIndex:
    def __init__(self, documents: list[list[str]]) -> None:
        self._bm25 = bm25s.BM25(k1=_TERM_SATURATION, b=_LENGTH_NORMALIZATION)
        self._bm25.index(documents, show_progress=False)

    def score_documents(self, query_stems: list[str]) -> list[float]:
        """Returns one score per document, 0 where no stem occurs. `query_stems` is not empty."""
        scores: list[float] = self._bm25.get_scores(query_stems).tolist()
        return scores
