export interface ReviewsTables {
  pgRatings: { pgId: string; ratingAvg: number; ratingCount: number; bestScore: number };
}
