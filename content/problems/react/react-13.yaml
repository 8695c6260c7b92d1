level: intermediate
frameworkArea: API calls
topic: async-requests
title: Show pickup points for a saved address
description: >-
  Customers can now see the pickup points in a saved address's zone, ten at most. The panel that
  calls `usePickupPoints` has only each address's numeric id and label, stays mounted when they
  switch address and renders each `status`. The API checks ownership.
verdictSummary: >-
  Switching address cancels the earlier requests, real failures reach the error view, and the second
  request cannot start any sooner than it does.
files:
  - path: src/api/fetchJson.ts
    diff: |
      @@
       import { HttpError } from './HttpError';

       export async function fetchJson<Body>(
         url: string,
         signal: AbortSignal,
       ): Promise<Body> {
      =  const response = await fetch(url, { signal });
      =  if (!response.ok) {
      =    throw new HttpError(response.status);
      =  }
      =  return response.json();
       }

       export function isHttpError(error: unknown) {
         return error instanceof HttpError;
       }
  - path: src/delivery/usePickupPoints.ts
    contextLineCount: 1
    diff: |
      @@
       import { useEffect, useState } from 'react';

       import { fetchJson } from '../api/fetchJson';
       import type { Address, PickupResult, Point } from './types';

       const LOADING: PickupResult = { status: 'loading' };

       export function usePickupPoints(addressId: number) {
      =  const [result, setResult] = useState(LOADING);

      +  useEffect(() => {
      +    const controller = new AbortController();
      +    const { signal } = controller;
      +
      +    async function loadPoints() {
      +      const address = await fetchJson<Address>(
      +        `/api/addresses/${addressId}`,
      +        signal,
      +      );
      +      const points = await fetchJson<Point[]>(
      +        `/api/zones/${address.zoneId}/points`,
      +        signal,
      +      );
      +      signal.throwIfAborted();
      +      setResult({ status: 'ready', points });
      +    }
      +
      +    setResult(LOADING);
      +    loadPoints().catch((error: unknown) => {
      +      if (signal.aborted) return;
      +      setResult({ status: 'failed', error });
      +    });
      +
      +    return () => controller.abort();
      +  }, [addressId]);
      +
         return result;
       }
issues: []
safeLines:
  - lineSelector: 'await fetchJson<Address>('
    reason: No `response.ok` check is needed here, because `fetchJson` throws on an error status and the `catch` below handles it.
  - lineSelector: 'await fetchJson<Point[]>('
    reason: This request needs the `zoneId` from the first response, so the two cannot run in parallel.
  - lineSelector: 'if (signal.aborted) return'
    reason: The silent return applies only after the effect's cleanup has aborted the request, and every other failure is shown.
glossaryIds: [abort-controller, effect-cleanup, http-status]
