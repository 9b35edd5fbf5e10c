export const useWarningCount = () => ({total: 0, overdue: 0});
