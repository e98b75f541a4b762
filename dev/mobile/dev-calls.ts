import { request } from '@hecang/api-client/http';
import { useQuery } from '@tanstack/react-query';

const POLL_MS = 1_000;

export const postDev = <Reply>(path: string, data: object = {}): Promise<Reply> =>
  request({ method: 'POST', url: `/dev/${path}`, data, timeout: 0 });

export const useDevPoll = <Reply>(path: string): Reply | undefined =>
  useQuery({
    queryKey: ['dev', path],
    queryFn: () => request<Reply>({ url: `/dev/${path}` }),
    refetchInterval: POLL_MS,
    gcTime: 0,
  }).data;
