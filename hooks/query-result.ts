/** The part of a query's result that a screen needs for its loading and error states. */
export interface QueryResult<Data> {
  /** Undefined until it has loaded. */
  data?: Data;
  isError: boolean;
  refetch(): void;
}
