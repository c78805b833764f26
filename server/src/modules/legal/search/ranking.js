/** Returns `{ article, passageIndex, score }` for the articles that match `concepts`, best first. */
export function rankArticles(index, articles, { concepts }) {
  const sum = (name) => {
    const all = concepts.map(index[name].scoreConcept);
    return (id) => all.reduce((total, scores) => total + scores[id], 0);
  };
  const [passage, annotation, heading] = ['passages', 'annotations', 'headings'].map(sum);
  return articles
    .map((article) => {
      const scores = article.passageIds.map(passage);
      const best = Math.max(...scores);
      const score =
        best +
        Math.max(0, ...article.annotationIds.map(annotation)) +
        0.3 * heading(article.section.id);
      return { article, passageIndex: scores.indexOf(best), score, isAdequate: true };
    })
    .filter((match) => match.score > 0)
    .sort((first, second) => second.score - first.score);
}
