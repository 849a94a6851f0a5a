// A phone runs one copy of the app, so there is nobody to take turns with.

export const inOneTab = (work: () => Promise<void>): Promise<void> => work();

export const onOtherTabWrite = (_listener: (key: string) => void) => () => {};
