import { listNearbyMarkets, listTokenTerms } from '@dwindle/catalog';
import { runQuery } from './connection.js';
import { DRINK_COLUMNS } from './drinks.js';
import { createTsquery } from './lexemes.js';

const CANDIDATE_COUNT = 150;
const SIMILAR_WORD_COUNT = 8;
// Bounds the imported rows read for one filter, so that a broad query stays cheap as the table
// grows. A query with more matches than this sees a sample of them, and all of the seed's.
const SCAN_ROW_COUNT = 1000;

// Ranking breaks ties by a can's row count and then by input order. One row for each imported can,
// listed after the seed's rows, keeps a crowd-sourced duplicate from outranking the seed.
const CANDIDATES_SQL = `
  select distinct ${DRINK_COLUMNS}, source
  from unnest(:filters ::tsquery[]) as filter_query,
  lateral (
    select * from (
      (select * from drinks where source = 'seed' and terms @@ filter_query)
      union all
      (
        select distinct on (size_ml, caffeine_mg, name, brand) * from (
          select * from drinks where source = 'import' and terms @@ filter_query limit :scanRowCount
        ) as imported
        order by size_ml, caffeine_mg, name, brand, market = :market desc, id
      )
    ) as matches
    order by
      (select count(*) from unnest(:filters ::tsquery[]) as query where terms @@ query) desc,
      source = 'seed' desc,
      market = :market desc,
      market = any(:nearbyMarkets) desc,
      length(terms),
      id
    limit :countPerFilter
  ) as candidates
  order by source desc, brand, name, id`;

const SIMILAR_WORDS_SQL = `
  select typo, word
  from unnest(:typos ::text[]) as typo,
  lateral (
    select word from search_words
    where word % typo and abs(length(word) - length(typo)) <= 2
    order by word <-> typo, word
    limit :wordCount
  ) as similar_words`;

function createTokenQueries(tokens, termLists) {
  // A size that no can has gives an empty query.
  return tokens.map((token, index) => createTsquery(token, termLists[index])).filter(Boolean);
}

function createConjunction(tokenQueries) {
  return tokenQueries.map(query => `(${query})`).join(' & ');
}

/** Selects the best rows for each tsquery in `filters`, preferring rows that match several. */
async function selectCandidates(database, filters, market) {
  const { rows } = await runQuery(
    database.raw(CANDIDATES_SQL, {
      filters,
      market,
      nearbyMarkets: listNearbyMarkets(market),
      scanRowCount: SCAN_ROW_COUNT,
      countPerFilter: Math.ceil(CANDIDATE_COUNT / filters.length),
    })
  );
  return rows;
}

/** Replaces each fuzzy term with the indexed words that have the most trigrams in common with it. */
async function expandFuzzyTerms(database, termLists) {
  const fuzzyTerms = termLists.flat().filter(term => term.isFuzzy);
  const typos = [...new Set(fuzzyTerms.map(term => term.text))];
  const { rows } = await runQuery(
    database.raw(SIMILAR_WORDS_SQL, { typos, wordCount: SIMILAR_WORD_COUNT })
  );

  function listSimilarTerms({ text }) {
    return rows.filter(row => row.typo === text).map(row => ({ text: row.word, isPrefix: false }));
  }
  return termLists.map(terms =>
    terms.flatMap(term => (term.isFuzzy ? listSimilarTerms(term) : term))
  );
}

/**
 * Yields candidate lists, each broader and costlier than the one before: drinks that match every
 * token as typed, then every token with typos corrected, then any token.
 */
export async function* findCandidateLists(database, tokens, market) {
  const exactTerms = listTokenTerms(tokens, { allowsTypos: false });
  const exactQueries = createTokenQueries(tokens, exactTerms);
  yield selectCandidates(database, [createConjunction(exactQueries)], market);

  const fuzzyTerms = listTokenTerms(tokens, { allowsTypos: true });
  const fuzzyQueries = createTokenQueries(tokens, await expandFuzzyTerms(database, fuzzyTerms));
  yield selectCandidates(database, [createConjunction(fuzzyQueries)], market);

  if (fuzzyQueries.length > 0) {
    yield selectCandidates(database, fuzzyQueries, market);
  }
}
