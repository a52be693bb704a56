import { test as baseTest, expect } from '@playwright/test';

const ASSET_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image', 'other'];

function isAssetRequest(request, baseUrl) {
  return (
    new URL(request.url()).origin === new URL(baseUrl).origin &&
    request.method() === 'GET' &&
    ASSET_RESOURCE_TYPES.includes(request.resourceType())
  );
}

/** A test that also fails on any request that is not for one of the app's own assets. */
export const test = baseTest.extend({
  async context({ context, baseURL }, runTest) {
    const externalUrls = [];
    context.on('request', (request) => {
      if (!isAssetRequest(request, baseURL)) externalUrls.push(request.url());
    });

    await runTest(context);

    expect(externalUrls).toEqual([]);
  },
});
