/** A phone runs one copy of the app, so nothing else writes its keys. */
export const onWriteElsewhere = () => () => {};
