export interface Edge<Node> {
  left: Node;
  right: Node;
  /** Cheaper edges are tried first. A pair with a negative cost is certain, and is never taken apart. */
  cost: number;
}

/**
 * Adds to `pairs` until no more of `lefts` can have a partner of their own, changing partners where that frees
 * one. This is maximum bipartite matching by augmenting paths.
 */
export function maximumMatching<Node, Pair extends Edge<Node>>(
  pairs: Pair[],
  lefts: Node[],
  edgesOf: (left: Node) => Pair[],
): Pair[] {
  const [byLeft, byRight] = [new Map<Node, Pair>(), new Map<Node, Pair>()];
  function add(pair: Pair): void {
    byLeft.set(pair.left, pair);
    byRight.set(pair.right, pair);
  }
  pairs.forEach(add);

  const edges = lefts.flatMap((left) => (byLeft.has(left) ? [] : edgesOf(left)));
  for (const edge of edges.sort((one, other) => one.cost - other.cost)) {
    if (!byLeft.has(edge.left) && !byRight.has(edge.right)) add(edge);
  }

  // A search that fails changes nothing, so the next one need not visit the same nodes.
  const reachedBy = new Map<Node, Pair>();
  function findFreePartner(start: Node): Pair | undefined {
    const queue = [start];
    for (let next = 0; next < queue.length; next++) {
      for (const edge of edgesOf(queue[next]!)) {
        if (reachedBy.has(edge.right)) continue;
        reachedBy.set(edge.right, edge);
        const rival = byRight.get(edge.right);
        if (!rival) return edge;
        if (rival.cost >= 0) queue.push(rival.left);
      }
    }
  }

  for (const start of new Set(edges.map(({ left }) => left))) {
    let edge = byLeft.has(start) ? undefined : findFreePartner(start);
    if (!edge) continue;
    while (edge) {
      const replaced: Pair | undefined = byLeft.get(edge.left);
      add(edge);
      edge = replaced && reachedBy.get(replaced.right);
    }
    reachedBy.clear();
  }
  return [...byLeft.values()];
}
