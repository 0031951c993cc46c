from datetime import date

import pytest

from dev.fake_document_proposal import build_document_reply


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Total TTC 1 173,76 € à payer avant le 26 février.", ("2027-02-26", "1173.76", "EUR")),
        ("Importe: 1.234,50 EUR antes del 3 de junio de 2027", ("2027-06-03", "1234.50", "EUR")),
        ("Amount due $1,401.40 by 09/30/2027", ("2027-09-30", "1401.40", "USD")),
        ("Total £12.00 due April 5, 2027", ("2027-04-05", "12.00", "GBP")),
    ],
)
def test_reads_the_deadline_and_total_and_quotes_their_line(line, expected):
    reply = build_document_reply(f"Issuer\nIssued 02.01.2027\nDeposit 9999.00\n{line}", "en", date(2027, 1, 10))
    assert (reply["date"], reply["amount"], reply["currency"]) == expected
    assert reply["date_source_line"] == reply["amount_source_line"] == line
