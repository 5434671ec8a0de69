import express from 'express';

/** Reads what a page's form posts. A form with no field may send no body at all. */
export const readForm = [
  express.urlencoded({type: () => true, limit: '4kb'}),
  (request, _response, next) => {
    request.body ??= {};
    next();
  },
];
