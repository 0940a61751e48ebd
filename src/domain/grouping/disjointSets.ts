/** Union-find over the integers from 0 to `size - 1`. */
export class DisjointSets {
  private readonly parents: number[];

  constructor(size: number) {
    this.parents = Array.from({ length: size }, (_, index) => index);
  }

  findRoot(index: number): number {
    let root = index;
    let parent = this.parents[root] ?? root;
    while (parent !== root) {
      // Path halving: each visited node skips to its grandparent.
      const grandparent = this.parents[parent] ?? parent;
      this.parents[root] = grandparent;
      root = grandparent;
      parent = this.parents[root] ?? root;
    }
    return root;
  }

  mergeSets(first: number, second: number): void {
    this.parents[this.findRoot(second)] = this.findRoot(first);
  }
}
