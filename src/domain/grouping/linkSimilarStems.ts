// Finds every pair of stems with a Jaccard similarity of at least 0.8 without
// comparing all pairs. Such stems share at least four tokens, unless their
// token sets are equal. With tokens sorted rarest first, the four rarest shared
// tokens lie within a short prefix of each stem. So a stem is indexed under each
// four-token combination of its prefix, and is compared only with the stems
// that share one.
import type { DisjointSets } from "./disjointSets";
import { groupByKey } from "./groupByKey";

export interface IndexedStem {
  stem: string;
  extensionFamily: string;
  /** The element of the disjoint sets that has this stem. */
  fileIndex: number;
}

interface TokenSet {
  fileIndex: number;
  /** Each token's position in the rarest-first order, ascending. */
  ranks: number[];
}

/** Token sets that are known to be in one family, so one match is enough. */
type Cluster = [TokenSet, ...TokenSet[]];

const SIGNATURE_LENGTH = 4;
const SIGNATURE_MULTIPLIER = 1_000_003;
const SIGNATURE_MASK = 2 ** 30 - 1;

function createTokenSets(stems: IndexedStem[]): TokenSet[] {
  const tokenLists = stems.map(({ stem }) => [...new Set(stem.split(" "))]);
  const counts = new Map<string, number>();
  for (const tokens of tokenLists) {
    for (const token of tokens) counts.set(token, (counts.get(token) ?? 0) + 1);
  }
  const rarestFirst = [...counts].sort((first, second) => first[1] - second[1]);
  const ranksByToken = new Map(
    rarestFirst.map(([token], rank) => [token, rank]),
  );
  return stems.map(({ fileIndex }, index) => ({
    fileIndex,
    ranks: (tokenLists[index] ?? [])
      .map((token) => ranksByToken.get(token) ?? 0)
      .sort((first, second) => first - second),
  }));
}

/**
 * A similarity of 0.8 leaves at most a ninth of the tokens of both sets
 * unshared.
 */
function isSimilar(
  { ranks: first }: TokenSet,
  { ranks: second }: TokenSet,
): boolean {
  const maxUnsharedCount = (first.length + second.length) / 9;
  let unsharedCount = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstRank = first[firstIndex] ?? Infinity;
    const secondRank = second[secondIndex] ?? Infinity;
    if (firstRank <= secondRank) firstIndex += 1;
    if (secondRank <= firstRank) secondIndex += 1;
    if (firstRank !== secondRank) unsharedCount += 1;
    if (unsharedCount > maxUnsharedCount) return false;
  }
  return true;
}

/**
 * Hashes each combination that can be the four rarest tokens shared with a
 * stem that lacks up to `maxUnsharedCount` of `ranks`. A hash collision only
 * costs a comparison.
 */
function getSignatures(ranks: number[], maxUnsharedCount: number): number[] {
  const signatures: number[] = [];
  const addCombinations = (
    hash: number,
    length: number,
    startIndex: number,
  ): void => {
    if (length === SIGNATURE_LENGTH) {
      signatures.push(hash);
      return;
    }
    for (
      let index = startIndex;
      index <= length + maxUnsharedCount;
      index += 1
    ) {
      const nextHash =
        (Math.imul(hash, SIGNATURE_MULTIPLIER) + (ranks[index] ?? 0)) &
        SIGNATURE_MASK;
      addCombinations(nextHash, length + 1, index + 1);
    }
  };
  addCombinations(0, 0, 0);
  return signatures;
}

function linkEqualSets(tokenSets: TokenSet[], sets: DisjointSets): void {
  for (const group of groupByKey(tokenSets, ({ ranks }) =>
    ranks.join(),
  ).values()) {
    for (const { fileIndex } of group)
      sets.mergeSets(group[0]?.fileIndex ?? fileIndex, fileIndex);
  }
}

/** `stems` must be of one extension family. */
export function linkSimilarStems(
  stems: IndexedStem[],
  sets: DisjointSets,
): void {
  const tokenSets = createTokenSets(stems);
  linkEqualSets(
    tokenSets.filter(({ ranks }) => ranks.length < SIGNATURE_LENGTH),
    sets,
  );

  const smallestFirst = tokenSets
    .filter(({ ranks }) => ranks.length >= SIGNATURE_LENGTH)
    .sort((first, second) => first.ranks.length - second.ranks.length);
  const clustersBySignature = new Map<number, Cluster[]>();
  for (const tokenSet of smallestFirst) {
    const { ranks, fileIndex } = tokenSet;
    const isInFamily = (cluster: Cluster): boolean =>
      sets.findRoot(cluster[0].fileIndex) === sets.findRoot(fileIndex);

    // A similar set that is no larger lacks at most a fifth of these tokens.
    for (const signature of getSignatures(
      ranks,
      Math.floor(ranks.length / 5),
    )) {
      clustersBySignature.get(signature)?.forEach((cluster) => {
        if (
          !isInFamily(cluster) &&
          cluster.some((other) => isSimilar(tokenSet, other))
        ) {
          sets.mergeSets(cluster[0].fileIndex, fileIndex);
        }
      });
    }
    // A similar set that is no smaller lacks at most a ninth of them.
    for (const signature of getSignatures(
      ranks,
      Math.floor(ranks.length / 9),
    )) {
      const clusters = clustersBySignature.get(signature) ?? [];
      const ownCluster = clusters.find(isInFamily);
      if (ownCluster) ownCluster.push(tokenSet);
      else clusters.push([tokenSet]);
      clustersBySignature.set(signature, clusters);
    }
  }
}
