import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createRelayPushGateway } from "../../../functions/push/relayPushGateway.js";

const TOKENS = ["ios:apns1", "android:fcm:1", "android:fcm:2"];
const PAYLOAD = { title: "Title", body: "Body", data: { type: "arrive", memberId: "bob" } };

let server, requests, sendResponse;

beforeEach(async () => {
  requests = [];
  respondWithLogs([]);
  server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: await json(request),
    });
    sendResponse(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function respondWithLogs(logs) {
  sendResponse = (response) => response.end(JSON.stringify({ success: "ok", counts: 3, logs }));
}

function sendPush({ tokens = TOKENS, payload = PAYLOAD, timeoutMs } = {}) {
  const url = { value: () => `http://127.0.0.1:${server.address().port}/api/push` };
  const secret = { value: () => "relay-secret" };
  return createRelayPushGateway({ url, secret, timeoutMs }).send(tokens, payload);
}

test("posts once with the bearer secret", async () => {
  expect(await sendPush()).toEqual({ invalidTokens: [] });
  expect(requests).toMatchObject([
    { method: "POST", url: "/api/push", headers: { authorization: "Bearer relay-secret" } },
  ]);
});

test("sends one notification for each platform, with native tokens", async () => {
  await sendPush();
  const content = { title: "Title", message: "Body", data: { body: PAYLOAD.data } };
  expect(requests[0].body.notifications).toMatchObject([
    { ...content, platform: 1, tokens: ["apns1"], topic: "app.porchlight.mobile" },
    {
      ...content,
      platform: 2,
      tokens: ["fcm:1", "fcm:2"],
      android: { notification: { channel_id: "alerts" } },
    },
  ]);
});

test("omits a platform that has no token", async () => {
  await sendPush({ tokens: ["ios:apns1"] });
  expect(requests[0].body.notifications).toMatchObject([{ platform: 1 }]);
});

test("sends an SOS as time-sensitive and on the sos channel", async () => {
  await sendPush({ payload: { ...PAYLOAD, data: { type: "sos", memberId: "bob" } } });
  expect(requests[0].body.notifications).toMatchObject([
    { priority: "high", interruption_level: "time-sensitive" },
    { android: { priority: "high", notification: { channel_id: "sos" } } },
  ]);
});

test("reports permanently invalid tokens, and not transient failures", async () => {
  respondWithLogs([
    { type: "failed-push", token: "apns1", error: "Unregistered" },
    { type: "failed-push", token: "fcm:1", error: "Requested entity was not found." },
    { type: "failed-push", token: "fcm:2", error: "Service unavailable" },
  ]);
  expect(await sendPush()).toEqual({ invalidTokens: ["ios:apns1", "android:fcm:1"] });
});

test("accepts a response with null logs", async () => {
  respondWithLogs(null);
  expect(await sendPush()).toEqual({ invalidTokens: [] });
});

test("rejects on an error status", async () => {
  sendResponse = (response) => response.writeHead(503).end();
  await expect(sendPush()).rejects.toMatchObject({ code: 503 });
});

test("rejects when the relay does not respond within timeoutMs", async () => {
  sendResponse = () => {};
  await expect(sendPush({ timeoutMs: 200 })).rejects.toMatchObject({ name: "TimeoutError" });
});
