export type ArticleView = unknown;
