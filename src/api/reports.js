import {withUnpaidAsOwed} from '@foredue/domain/status';
import axios from 'axios';

export const fetchReport = (client, type, params) =>
  client.get(`/reports/${type}`, withUnpaidAsOwed(params));

export const downloadReport = (client, type, params, path) =>
  client.download({
    url: axios.getUri({
      url: `/reports/${type}`,
      params: withUnpaidAsOwed(params),
    }),
    path,
  });
