import {Eta} from 'eta';

const eta = new Eta({views: import.meta.dirname, cache: true});

/** Renders a template of this folder. `<%= %>` escapes what it prints. */
export const renderHtml = (name, values) => eta.render(name, values);
