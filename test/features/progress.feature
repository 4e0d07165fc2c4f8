Feature: Progress and completion

  Background:
    Given a BOQ item of 100 m³ at a rate of 50

  Scenario: Percent complete is installed value over planned value
    When 25 is logged 0 days ago
    Then the project is 25% complete
    And the outlook is "notEnoughData"

  Scenario: The estimate follows the last 14 days and rounds up
    When 30 is logged 14 days ago
    And 9 is logged 13 days ago
    And 21 is logged 0 days ago
    Then the production rate is 107.14 a day
    And completion is estimated in 19 days

  Scenario: A site that has stopped has no estimate
    When 5 is logged 20 days ago
    And 5 is logged 19 days ago
    And 5 is logged 18 days ago
    Then the outlook is "noRecentProgress"

  Scenario: Work above plan is accepted and flagged
    When 120 is logged 0 days ago
    Then the entry is flagged as above plan
    And the project is 120% complete
    And it is 100% complete with each item capped
    And the outlook is "complete"

  Scenario: A mistake is taken back by a linked entry
    When 25 is logged 3 days ago
    And 10 of it is taken back
    Then the project is 15% complete
    And taking back 16 more is refused
