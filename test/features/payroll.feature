Feature: Payroll

  Scenario Outline: Days and overtime make the gross
    Given a worker on <wage> a day
    And they are marked <marks> with <overtime> hours of overtime
    When days 1 to 10 are previewed
    Then the gross is <gross>
    And the working shows <tally>

    Examples:
      | wage | marks      | overtime | gross   | tally   |
      | 800  | PPPPPH     | 4        | 5000.00 | 5, 1, 0 |
      | 655  | PP-HHA-PPH | 0        | 3602.50 | 4, 3, 1 |

  Scenario: Two phones mark one worker and day
    Given a worker on 800 a day
    And one offline phone marks them present on day 1, and another half
    When days 1 to 10 are previewed
    Then the gross is 800.00

  Scenario: A day is the site's, not the server's
    Given a worker on 800 a day
    And they arrive at 05:00, 10:00, 11:00, 09:15, and each mark is synced at night
    When days 1 to 4 are previewed
    Then the gross is 3200.00

  Scenario: Overlapping drafts pay each day once
    Given a worker on 800 a day
    And they are present on days 1 to 10
    When days 1 to 7 are previewed
    And days 5 to 10 are previewed
    Then approving draft 1 pays 5600.00
    And draft 2 is refused as stale
    When days 5 to 10 are previewed
    Then approving draft 3 pays 2400.00
    And their balance is 8000.00

  Scenario: An advance is recovered over three runs
    Given a worker on 300 a day
    And they are present on days -9 to 37
    And they took an advance of 10000
    Then running days -9 to 5 recovers 4500.00 and leaves 0.00
    And running days 6 to 21 recovers 4800.00 and leaves 0.00
    And running days 22 to 37 recovers 700.00 and leaves 4100.00
    And their balance is 4100.00

  Scenario: Each day is priced at its own wage
    Given a worker on 800 a day
    And they are present on days 1 to 6
    And their wage is 900 from day 4
    When days 1 to 10 are previewed
    Then the gross is 5100.00
