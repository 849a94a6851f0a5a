export interface ProductionTables {
  suspensions: { storeId: string; wasDraft: boolean; at: string };
}
