// Nothing wakes a closed page.
export const background = { request: async () => {}, cancel: async () => {}, onRun: () => () => {} };
