import httpx

from dev.processes import find_free_port, is_port_open, run_module, wait_until
from tests.helpers import EMAIL, TRIP, extract_code


def test_serves_a_browser_from_printed_code_to_suggestions(tmp_path):
    port, log_path = find_free_port(), tmp_path / "output.log"
    arguments = ["dev.serve", "--host=127.0.0.1", f"--port={port}", f"--database={tmp_path}/db", "--model-delay=0"]
    with (
        log_path.open("w") as output,
        run_module(arguments, {}, output),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", headers={"Origin": "http://localhost"}, timeout=30) as client,
    ):
        wait_until(lambda: is_port_open(port), "dev.serve")
        client.post("/auth/request-code", json={"email": EMAIL})
        session = client.post("/auth/verify", json={"email": EMAIL, "code": extract_code(log_path.read_text())})
        client.headers["Authorization"] = f"Bearer {session.json()['token']}"
        client.put("/account/age-declaration", json={"ageDeclared16": True})
        client.put("/account/receipt", json={"receipt": "fake-store:subscription-1:9999999999999"})
        response = client.post("/ai/trip-suggestions", json=TRIP)

    assert response.json()["suggestions"]
    assert response.headers["Access-Control-Allow-Origin"] == "*"
