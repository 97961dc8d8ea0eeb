/** Keeps one portfolio's requests out while its data is part-way through a change that spans transactions. */
export class PortfolioGates {
  private readonly closures = new Map<string, Promise<unknown>>();
  private readonly inside = new Map<Promise<unknown>, string>();

  /** While the gate is closed, what settles when it opens. */
  closure(portfolioId: string | undefined): Promise<unknown> | undefined {
    return portfolioId === undefined ? undefined : this.closures.get(portfolioId);
  }

  /** Marks a request as under way, so that the gate does not close on it. */
  async admit<Result>(portfolioId: string, request: Promise<Result>): Promise<Result> {
    this.inside.set(request, portfolioId);
    try {
      return await request;
    } finally {
      this.inside.delete(request);
    }
  }

  /** Does the work once the gate is open, and keeps it open meanwhile. */
  async pass<Result>(portfolioId: string, work: () => Promise<Result>): Promise<Result> {
    while (this.closures.has(portfolioId)) await this.closures.get(portfolioId);
    return this.admit(portfolioId, work());
  }

  async whileClosed<Result>(portfolioId: string, work: () => Promise<Result>): Promise<Result> {
    while (this.closures.has(portfolioId)) await this.closures.get(portfolioId);
    const underWay = [...this.inside].filter(([, id]) => id === portfolioId).map(([request]) => request);
    const done = Promise.allSettled(underWay)
      .then(work)
      .finally(() => this.closures.delete(portfolioId));
    this.closures.set(portfolioId, Promise.allSettled([done]));
    return done;
  }
}
