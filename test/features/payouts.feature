Feature: Payouts

  Scenario: A payout is capped by the balance, and the company pays the fee
    Given a contractor who is owed 10000
    Then a payout of 12000 is blocked, with ₹10,000.00 available
    When a payout of 8000 goes to the bank
    Then the balance is 10000 and 2000 is available
    When the bank says it is paid
    Then the balance is 2000 and 2000 is available
    And there is one payout, with a fee of 25, and 1 payout entry

  Scenario: A payout in flight holds its amount until it fails
    Given a contractor who is owed 10000
    And an open quote for 8000
    When a payout of 8000 goes to the bank
    Then confirming the quote is blocked, with ₹2,000.00 available
    When the bank says it is failed
    Then the balance is 10000 and 10000 is available
    And there is one payout, with a fee of 25, and 0 payout entry

  Scenario: A double tap and a retry make one payout
    Given a contractor who is owed 10000
    And an open quote for 3000
    When the quote is confirmed twice at once, then retried with and without its key
    And the bank says it is paid
    Then the balance is 7000 and 7000 is available
    And there is one payout, with a fee of 12.5, and 1 payout entry

  Scenario: A contract from advance to release closes at zero
    Given a contractor with 10% retention and an advance of 100000, recovered at 10%
    Then a bill of 200000 makes 160000 payable, which is paid
    And a bill of 500000 makes 400000 payable, which is paid
    And a bill of 300000 makes 240000 payable, which is paid
    And a release of 100000 makes 100000 payable, which is paid
    And nothing is owed, held or still to recover
