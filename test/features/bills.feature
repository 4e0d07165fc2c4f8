Feature: What a bill pays

  Scenario: A mobilisation advance comes back by instalments, and retention is released at the end
    Given a contractor with 10% retention
    And an advance of 100000 that is recovered at 10%
    When a bill of 200000 is approved
    Then 160000 is payable on it
    When a bill of 500000 is approved
    Then 400000 is payable on it
    When a bill of 300000 is approved
    Then 240000 is payable on it
    And the balance is 800000, with 100000 held and 0 of advance not yet due
    When 100000 of retention is released
    Then the balance is 900000, with 0 held and 0 of advance not yet due
    And no more can be released

  Scenario: Tax is added, and retention is taken on the work before tax
    Given a contractor with 10% retention
    When a bill of 1000 with 15% tax and 0% withholding is approved
    Then 1050 is payable on it
    And the balance is 1050, with 100 held and 0 of advance not yet due

  Scenario: Withholding is taken on the work before tax
    Given a contractor with 5% retention
    When a bill of 1000 with 18% tax and 2% withholding is approved
    Then 1110 is payable on it
    And the ledger reads "bill 1000.00, bill tax 180.00, retention 50.00, debitNote withholding 20.00"

  Scenario: An ordinary advance lowers the net, and the balance only once
    Given a contractor with 10% retention
    And an advance of 1200
    When a bill of 1000 is approved
    Then 0 is payable on it
    When a bill of 1000 is approved
    Then 600 is payable on it
    And the balance is 600, with 200 held and 0 of advance not yet due

  Scenario: The rest of an advance falls due on the final bill
    Given a contractor with 0% retention
    And an advance of 1000 that is recovered at 10%
    When a bill of 2000 is approved
    Then the balance is 1800, with 0 held and 800 of advance not yet due
    When a final bill of 3000 is approved
    Then 2200 is payable on it
    And the balance is 4000, with 0 held and 0 of advance not yet due
