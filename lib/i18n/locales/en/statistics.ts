export const statistics = {
  noData: 'No data',
};
