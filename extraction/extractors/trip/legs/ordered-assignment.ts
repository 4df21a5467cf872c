interface Assignment<Candidate> {
  cost: number;
  candidates: (Candidate | null)[];
}

/**
 * Gives each target at most one candidate, keeping both lists in order, at the lowest total cost.
 * A target without a candidate costs `unassignedCost`. Of equal costs, the earlier candidate wins.
 */
export function assignInOrder<Target, Candidate>(
  targets: readonly Target[],
  candidates: readonly Candidate[],
  getCost: (target: Target, candidate: Candidate) => number,
  unassignedCost: number,
): (Candidate | null)[] {
  // best[count] is the best assignment of the targets so far to the first `count` candidates.
  let best: Assignment<Candidate>[] = Array(candidates.length + 1).fill({
    cost: 0,
    candidates: [],
  });
  for (const target of targets) {
    const previous = best;
    const extendAssignment = (
      count: number,
      candidate: Candidate | null,
    ): Assignment<Candidate> => ({
      cost:
        previous[count].cost + (candidate === null ? unassignedCost : getCost(target, candidate)),
      candidates: [...previous[count].candidates, candidate],
    });
    best = [extendAssignment(0, null)];
    for (const [index, candidate] of candidates.entries()) {
      const options = [
        best[index],
        extendAssignment(index + 1, null),
        extendAssignment(index, candidate),
      ];
      best.push(options.reduce((lowest, option) => (option.cost < lowest.cost ? option : lowest)));
    }
  }
  return best[candidates.length].candidates;
}
